/** Returns `enqueue(task)`, which runs async tasks one at a time and resolves to each result. */
const createSerialQueue = () => {
  let tailPromise = Promise.resolve();
  return (task) => {
    const resultPromise = tailPromise.then(task);
    tailPromise = resultPromise.catch(() => {});
    return resultPromise;
  };
};

export default createSerialQueue;
