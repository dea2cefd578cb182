/** Moves a `DraggedView` up or down with a finger, without a render. */
export interface DragOffset<Style> {
  style: Style;
  moveTo: (distance: number) => void;
  glideBack: () => void;
}
