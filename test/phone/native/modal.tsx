import { Component } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's, it reports its dismissal on iOS, which the app waits for. */
export default class Modal extends Component {
  componentDidUpdate({ visible }) {
    if (visible && !this.props.visible && Platform.OS === 'ios') this.props.onDismiss?.();
  }

  render() {
    return this.props.visible ? <View testID="modal">{this.props.children}</View> : null;
  }
}
