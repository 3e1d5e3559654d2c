.maplibregl-map .maplibregl-ctrl-bottom-right {
  bottom: var(--map-bottom-inset);
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: #ffffff;
  border-top-left-radius: 6px;
  font-size: 10px;
  line-height: 16px;
}

.maplibregl-map .maplibregl-canvas:focus-visible {
  outline-offset: -2px;
}
