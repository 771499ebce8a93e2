import { getWorldSize } from '@sobrou/domain/geo/projection';
import { getTileKey } from '@sobrou/domain/geo/tiles';
import { G, Path } from 'react-native-svg';
import { toScreenPoint } from '../../utils/map/camera.js';

// Highways and rivers are accurate to about a kilometre, which would mislead at street level.
const MAX_LINE_ZOOM = 14.5;

function listLayers(colors, zoom) {
  const roadWidth = Math.max(1, (zoom - 7) * 0.8);
  const lineLayers = [
    { name: 'rivers', stroke: colors.water, width: roadWidth },
    { name: 'borders', stroke: colors.border, width: 1.5 },
    { name: 'roads', stroke: colors.roadCasing, width: roadWidth + 2 },
    { name: 'roads', stroke: colors.road, width: roadWidth },
  ];
  return [
    { name: 'urban', fill: colors.urban },
    { name: 'water', fill: colors.water },
    ...(zoom <= MAX_LINE_ZOOM ? lineLayers : []),
  ];
}

/** Like the generated tiles, it extends past its edges so that neighbours leave no seam. */
function createOpenSeaPaths(extent) {
  return { water: `M-8-8H${extent + 8}V${extent + 8}H-8z` };
}

/** Draws each layer across all `tiles` before the next, since tiles overlap at their edges. */
export function TileLayers({ tiles, camera, size, colors }) {
  function renderTile(tile, { name, width = 0 }) {
    const data = (tile.paths ?? createOpenSeaPaths(tile.extent))[name];
    if (!data) return null;
    const tileCount = 2 ** tile.zoom;
    const { x, y } = toScreenPoint({ x: tile.x / tileCount, y: tile.y / tileCount }, camera, size);
    const scale = getWorldSize(camera.zoom) / tileCount / tile.extent;
    return (
      <Path
        key={getTileKey(tile)}
        d={data}
        strokeWidth={width / scale}
        transform={`translate(${x} ${y}) scale(${scale})`}
        testID={`map-layer-${name}`}
      />
    );
  }

  return listLayers(colors, camera.zoom).map((layer, index) => (
    <G
      key={index}
      fill={layer.fill ?? 'none'}
      fillRule="evenodd"
      stroke={layer.stroke}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {tiles.map((tile) => renderTile(tile, layer))}
    </G>
  ));
}
