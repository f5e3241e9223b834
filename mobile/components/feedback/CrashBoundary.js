import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { StateMessage } from './StateMessage.js';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    SplashScreen.hide();
    // A failure to send a crash report must not cause a second crash.
    this.props.crashReporter.reportCrash(error).catch(() => {});
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StateMessage
        icon="construct-outline"
        title="Something went wrong"
        message="Your points and bookings are safe."
        actionLabel="Reopen Curbloop"
        onAction={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
