/** Returns the `fontSize` or `lineHeight` value that follows the user's text size. A phone scales it itself. */
export function toTextLength(points) {
  return points;
}
