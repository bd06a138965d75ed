import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../src/frontend/components/layout/ListCell';

test('a late layout report reaches only the present handler of a row that is still there', () => {
  const [atFirst, afterMove] = [jest.fn(), jest.fn()];
  render(<ListCell testID="row" index={1} onLayout={atFirst} />);
  const reportLate = screen.getByTestId('row').props.onLayout;
  screen.rerender(<ListCell testID="row" index={0} onLayout={afterMove} />);
  reportLate('moved');
  screen.unmount();
  reportLate('removed');
  expect([atFirst.mock.calls, afterMove.mock.calls]).toEqual([[], [['moved']]]);
});
