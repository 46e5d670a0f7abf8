import { DashPathEffect, Path } from '@shopify/react-native-skia';
import { offsetFrom } from '@/utils/mapFrame';
import StillCanvas from './StillCanvas';

export const LINE_WIDTH = 4;
export const DOTS = [1, 8];

/** A map's `lines`, drawn around the centre of its `frame`. */
export default function PlaneLines({ lines, frame, width, height }) {
  const pxPerM = height / frame.spanM;
  const toPixels = point => {
    const { eastM, northM } = offsetFrom(frame, point);
    return `${width / 2 + eastM * pxPerM} ${height / 2 - northM * pxPerM}`;
  };

  return (
    <StillCanvas width={width} height={height}>
      {lines.map(({ points, color, isDotted }, index) => (
        <Path
          key={index}
          path={`M${points.map(toPixels).join('L')}`}
          color={color}
          style="stroke"
          strokeWidth={LINE_WIDTH}
          strokeCap="round"
          strokeJoin="round"
        >
          {isDotted && <DashPathEffect intervals={DOTS} />}
        </Path>
      ))}
    </StillCanvas>
  );
}
