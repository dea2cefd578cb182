/** Props for a list whose Up and Down keys move the focus. A phone's system does that itself. */
export const arrowKeysBetween: (rowTestId: string) => object = () => ({});
