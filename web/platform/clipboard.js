const clipboard = {
  copyText: async (text) => navigator.clipboard.writeText(text),
};

export default clipboard;
