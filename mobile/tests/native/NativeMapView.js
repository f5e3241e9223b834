import { Component, createElement } from 'react';

/** Reports that it is ready, and the region after each camera command, as the native view does. */
export class NativeMapView extends Component {
  region = this.props.initialRegion ?? this.props.region;

  componentDidMount() {
    this.props.onMapReady({ nativeEvent: {} });
  }

  changeRegion(changes) {
    this.region = { ...this.region, ...changes };
    this.props.onRegionChangeComplete?.({ nativeEvent: { region: this.region, isGesture: false } });
    this.forceUpdate();
  }

  render() {
    return createElement('RNMapsMapView', { ...this.props, visibleRegion: this.region });
  }
}

function moveCamera(view, cameraJson) {
  view.changeRegion(JSON.parse(cameraJson).center);
}

export const mapCommands = {
  animateToRegion: (view, regionJson) => view.changeRegion(JSON.parse(regionJson)),
  animateCamera: moveCamera,
  setCamera: moveCamera,
  fitToCoordinates() {},
};
