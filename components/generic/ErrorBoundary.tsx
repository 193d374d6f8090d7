import {Component, type ReactNode} from 'react';

interface Props {
  renderFailure: (retry: () => void) => ReactNode;
  children: ReactNode;
}

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  override render(): ReactNode {
    return this.state.hasFailed
      ? this.props.renderFailure(() => this.setState({hasFailed: false}))
      : this.props.children;
  }
}
