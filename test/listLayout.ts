/** Replaces FlashList's measurements, because Jest performs no layout. Rows are 56 points tall. */
export function createListLayoutMock(listHeight: number, headerHeight = 0) {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: listHeight });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: () => ({ ...measureList(), y: headerHeight }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
  };
}
