import { t } from "@lingui/core/macro";
import { Component, type ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { FailureState } from "./failure-state";

interface FaultBoundaryProps {
  children: ReactNode;
  canGoBack?: boolean;
}

/** Keeps one screen's fault from blanking the app, whose queues go on sending meanwhile. */
export class FaultBoundary extends Component<FaultBoundaryProps, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen header={<ScreenHeader title={t`English Homework`} back={this.props.canGoBack} />}>
        <FailureState error={error} onRetry={() => this.setState({ error: undefined })} />
      </Screen>
    );
  }
}
