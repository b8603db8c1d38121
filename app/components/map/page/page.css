@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--land);
  font:
    13px/1 Poppins,
    system-ui,
    sans-serif;
  /* Keeps a double tap or a pinch from enlarging the page itself. */
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
}

/* Over the circles and cells, and under the pins. */
#map .leaflet-labels-pane {
  z-index: 450;
  pointer-events: none;
}

/* Only the round button takes taps, so that its corners do not cover a neighbour. */
#map .leaflet-marker-icon {
  pointer-events: none;
}

.pin {
  pointer-events: auto;
  border-radius: 50%;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.pin:active {
  opacity: 0.7;
}

.drop {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 28px;
  height: 28px;
  border: 2px solid #fff;
  border-radius: 50% 50% 50% 0;
  box-shadow: -1px 1px 3px #0006;
  transform: rotate(-45deg);
}

.drop::after {
  content: '';
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: #fff;
}

.draggable .drop {
  transform: translateY(-5px) rotate(-45deg) scale(1.25);
}

.ring {
  padding: 4px;
  border: 1.5px solid var(--paper);
  border-radius: 24px;
  box-shadow: 0 1px 3px #0006;
}

.count {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  min-width: 26px;
  height: 26px;
  padding: 0 4px;
  border-radius: 13px;
  background: var(--paper);
  color: var(--ink);
}

#map .leaflet-control-scale {
  margin: 8px 10px;
}

#map .leaflet-control-scale-line {
  border: solid var(--ink);
  border-width: 0 0 1px;
  background: var(--land);
  color: var(--ink);
  font-size: 12px;
  text-shadow: none;
}
