import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { i18n } from '../../locales/i18n';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  handleRetry = () => {
    this.props.onRetry?.();
    this.setState({ hasFailed: false });
  };

  render() {
    return this.state.hasFailed ? (
      <FailureScreen
        icon={TriangleAlert}
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={this.handleRetry}
      />
    ) : (
      this.props.children
    );
  }
}
