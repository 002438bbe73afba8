import {orderThemes} from './themeOrder';

test('orders the five leading themes by count, ahead of a larger but less distinctive one', () => {
  expect(orderThemes([3, 8, 5, 2, 4, 6, 20], (count) => count)).toEqual([8, 5, 4, 3, 2, 20, 6]);
});
