import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  findPrefectureCodeAtPoint,
  getMapShapes,
  INSET_LINE_PATH_DATA,
  MAP_HEIGHT,
  MAP_WIDTH,
} from '../domain/geography/japanMap';

/** Japan with each prefecture filled by `getFillColor(code)`. A tap calls `onSelect(code)`. */
export default function JapanProgressMap({
  getFillColor,
  strokeColor,
  insetLineColor,
  selectedCode,
  selectedStrokeColor,
  onSelect,
}) {
  const widthRef = useRef(MAP_WIDTH);
  const shapes = getMapShapes();
  const selectedShape = shapes.find(({ code }) => code === selectedCode);

  function handleLayout({ nativeEvent }) {
    widthRef.current = nativeEvent.layout.width;
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    const scale = MAP_WIDTH / widthRef.current;
    const code = findPrefectureCodeAtPoint([locationX * scale, locationY * scale]);
    if (code !== null) onSelect(code);
  }

  // Unlike Pressable's onPress, a responder event has a location on every platform. An enclosing
  // ScrollView still takes over a drag, and then no release arrives.
  return (
    <View
      testID="japan-progress-map"
      style={styles.map}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => Boolean(onSelect)}
      onResponderRelease={handleRelease}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
          <Path d={INSET_LINE_PATH_DATA} fill="none" stroke={insetLineColor} strokeWidth={1} />
          {shapes.map(({ code, pathData }) => (
            <Path
              key={code}
              testID={`prefecture-${code}`}
              d={pathData}
              fill={getFillColor(code)}
              stroke={strokeColor}
              strokeWidth={0.5}
              strokeLinejoin="round"
            />
          ))}
          {selectedShape && (
            <Path
              testID="selected-prefecture"
              d={selectedShape.pathData}
              fill="none"
              stroke={selectedStrokeColor}
              strokeWidth={1.4}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT },
  // locationX and locationY are relative to the touched view, which must be the outer one.
  drawing: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
