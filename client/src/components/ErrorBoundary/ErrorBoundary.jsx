import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyListView} from '../EmptyListView/EmptyListView';
import {ScreenContainer} from '../ScreenContainer/ScreenContainer';

function CrashView({onRestart}) {
  const {t} = useTranslation();
  return (
    <ScreenContainer>
      <EmptyListView
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.restart'), onPress: onRestart}}
      />
    </ScreenContainer>
  );
}

/** Passes a render error to `onError`, and offers to mount its children again. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashView onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
