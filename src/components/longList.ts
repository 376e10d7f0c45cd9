/** What the app's long lists share. */
export const LONG_LIST = {
  // Holding the visible rows still would leave a new entry hidden above them.
  maintainVisibleContentPosition: { disabled: true },
  // The default of two rows at a time lays a screen out five times over.
  overrideProps: { initialDrawBatchSize: 12 },
  // Lets an empty state stand in the middle.
  contentContainerStyle: { flexGrow: 1 },
  drawDistance: 200,
  /** In screens. */
  onEndReachedThreshold: 3,
};
