import { fireEvent, render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import JapanProgressMap from '../../src/components/JapanProgressMap';

function renderMap(props) {
  render(
    <JapanProgressMap
      getFillColor={(code) => (code === 13 ? 'green' : 'grey')}
      strokeColor="white"
      insetLineColor="grey"
      selectedStrokeColor="black"
      {...props}
    />
  );
}

function tapMap({ width, locationX, locationY }) {
  const map = screen.getByTestId('japan-progress-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width } } });
  fireEvent(map, 'responderRelease', { nativeEvent: { locationX, locationY } });
}

test('draws 47 prefectures', () => {
  renderMap();

  expect(screen.getAllByTestId(/^prefecture-/)).toHaveLength(47);
});

test('fills a prefecture with the colour for its code', () => {
  renderMap();

  expect(screen.getByTestId('prefecture-13').props.fill.payload).toBe(processColor('green'));
});

test('outlines the selected prefecture', () => {
  renderMap({ selectedCode: 16 });

  expect(screen.getByTestId('selected-prefecture')).toHaveProp(
    'd',
    screen.getByTestId('prefecture-16').props.d
  );
});

test('selects the tapped prefecture at the rendered width', () => {
  const onSelect = jest.fn();
  renderMap({ onSelect });

  tapMap({ width: 640, locationX: 348, locationY: 420 });

  expect(onSelect).toHaveBeenCalledWith(20);
});

test('ignores a tap in the open sea', () => {
  const onSelect = jest.fn();
  renderMap({ onSelect });

  tapMap({ width: 320, locationX: 40, locationY: 40 });

  expect(onSelect).not.toHaveBeenCalled();
});
