import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StatusMessage
          picture="home"
          title="Algo ha salido mal"
          description="No has perdido ninguna pregunta ni ningún crédito."
          action={{
            label: 'Volver a empezar',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
