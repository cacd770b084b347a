/** Returns a copy of `elements` with the one at `index` moved by `offset`, at most to an end. */
export function moveElement(elements, index, offset) {
  const movedElements = elements.filter((_element, otherIndex) => otherIndex !== index);
  movedElements.splice(Math.max(0, index + offset), 0, elements[index]);
  return movedElements;
}
