import { Component, createElement } from 'react';
import { Platform } from 'react-native';

let dismissing = 0;

/** UIKit drops a modal, picker or share sheet that is presented while another is on its way out. */
export const canPresent = () => dismissing === 0;

/** As `RCTModalHostViewComponentView`: only a modal that is still mounted hears `onDismiss`. */
class Modal extends Component {
  static defaultProps = { visible: true };
  state = { dropped: false };

  componentDidMount() {
    if (!canPresent()) this.setState({ dropped: true });
  }

  componentDidUpdate(before) {
    if (before.visible && !this.props.visible) this.dismiss();
  }

  componentWillUnmount() {
    this.unmounted = true;
    // A sheet that is simply unmounted gives no signal to wait for, so only dialogs are held to it.
    if (this.props.visible && this.props.transparent) this.dismiss();
  }

  dismiss() {
    if (Platform.OS !== 'ios') return;
    dismissing += 1;
    setImmediate(() => {
      dismissing -= 1;
      if (!this.unmounted) this.props.onDismiss?.();
    });
  }

  render() {
    return this.props.visible && !this.state.dropped ? createElement('Modal', this.props) : null;
  }
}

export const library = { __esModule: true, default: Modal };
