import Mapbox from '@rnmapbox/maps';

const LABEL_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const LAYER_COMPONENTS = {
  circle: Mapbox.CircleLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  symbol: Mapbox.SymbolLayer,
};

const toCamelCase = (name) => name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());

/** @rnmapbox/maps takes a layer's layout and paint properties as one camelCase object. */
function createLayerStyle({ type, layout, paint }) {
  const font = type === 'symbol' && { 'text-font': LABEL_FONT };
  const entries = Object.entries({ ...layout, ...paint, ...font });
  return Object.fromEntries(entries.map(([name, value]) => [toCamelCase(name), value]));
}

export function NativeMapSource({ source, onPress }) {
  function handlePress({ coordinates, features }) {
    onPress({ lat: coordinates.latitude, lng: coordinates.longitude }, features[0]);
  }

  return (
    <Mapbox.ShapeSource
      id={source.id}
      shape={source.data}
      cluster={Boolean(source.clustering)}
      clusterRadius={source.clustering?.radius}
      clusterMaxZoomLevel={source.clustering?.maxZoom}
      onPress={source.isPressable ? handlePress : undefined}
    >
      {source.layers.map((layer) => {
        const Layer = LAYER_COMPONENTS[layer.type];
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            filter={layer.filter}
            style={createLayerStyle(layer)}
          />
        );
      })}
    </Mapbox.ShapeSource>
  );
}
