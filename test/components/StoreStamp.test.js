import { render, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';
import StoreStamp from '../../src/components/StoreStamp';

// SVG nodes have no role or label, so these tests query them by type.
function renderStamp() {
  const store = { name: '港 公園店', prefectureCode: 16 };
  render(<StoreStamp store={store} firstVisitedAt="2025-04-05T15:00:00.000Z" size={96} />);
}

test('shows the store name, the prefecture and the date of the first visit', () => {
  renderStamp();

  const lines = screen.UNSAFE_getAllByType(Text).map((line) => line.props.children);
  expect(lines).toEqual(['港公園店', 'TOYAMA·2025.04.06']);
});

test.each(['x', 'y', 'rotate'])('passes the native text view one %s per glyph', (property) => {
  renderStamp();

  const [nameLine] = screen.UNSAFE_getAllByType('RNSVGText');
  expect(nameLine.props[property]).toHaveLength(4);
});

test('fills the outline with the colour of the region', () => {
  renderStamp();

  expect(screen.UNSAFE_getByType(Path).props.fill).toBe('#b0472f');
});

test('is hidden from screen readers', () => {
  renderStamp();

  expect(screen.getByTestId('store-stamp', { includeHiddenElements: true })).toHaveProp(
    'aria-hidden',
    true
  );
});
