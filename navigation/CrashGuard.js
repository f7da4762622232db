import { Component } from 'react';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

/** Keeps one screen's fault from closing the app, so that Back and the other tabs still work. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="bandage-outline"
          tone="danger"
          title="That didn't load"
          message="The fault is ours. Try again, and update Katori if it keeps happening."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
