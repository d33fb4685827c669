import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { messageOf } from '@/utils/text';

type CrashState = { message: string | null };

export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { message: null };

  static getDerivedStateFromError(error: unknown) {
    return { message: messageOf(error) };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle"
        title="Lotlap hit a problem. Your saved work is safe."
        message={message}
      >
        <Button label="Start again" onPress={() => this.setState({ message: null })} />
      </EmptyState>
    );
  }
}
