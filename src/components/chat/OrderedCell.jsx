import { useLayoutEffect } from "react";
import { View } from "react-native";

/** Holds only the cells that are already in order. */
const indexesByElement = new WeakMap();

/**
 * A FlashList cell for browsers, which select text, move the focus and read aloud in DOM order.
 * FlashList positions a recycled cell without moving its element, so this cell moves its own.
 */
const OrderedCell = ({ ref, index, ...viewProps }) => {
  useLayoutEffect(() => {
    const element = ref.current;
    indexesByElement.set(element, index);
    const cells = [...element.parentNode.children].filter((cell) => indexesByElement.has(cell));
    const nextCell = cells.find((cell) => indexesByElement.get(cell) > index);
    if (nextCell !== cells[cells.indexOf(element) + 1]) {
      element.parentNode.insertBefore(element, nextCell ?? null);
    }
    return () => indexesByElement.delete(element);
  }, [index, ref]);

  return <View ref={ref} {...viewProps} />;
};

export default OrderedCell;
