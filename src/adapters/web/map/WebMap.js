import { useEffect, useRef } from 'react';

// A map outlives its component for a moment, and must not report to the map that replaces it.
const DETACHED_HANDLERS = { onLoad() {}, onError() {}, onCameraChange() {} };

/** @param {import('../../../components/map/mapAdapter.js').MapAdapterProps} props */
export function WebMap(props) {
  const container = useRef(null);
  const map = useRef(null);
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
    map.current?.applyProps();
  });

  useEffect(() => {
    let isMounted = true;
    const getProps = () =>
      isMounted ? latestProps.current : { ...latestProps.current, ...DETACHED_HANDLERS };
    // MapLibre is larger than the rest of the app, so it loads with the first map.
    import('./mapLibre.js')
      .then(({ createMap }) => {
        if (isMounted) {
          map.current = createMap(container.current, getProps);
        }
      })
      .catch(() => isMounted && latestProps.current.onError());
    return () => {
      isMounted = false;
      map.current?.remove();
      map.current = null;
    };
  }, []);

  const style = { flex: 1, '--map-bottom-inset': `${props.bottomInset}px` };
  return <div ref={container} style={style} />;
}
