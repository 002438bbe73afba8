import type {ReactElement} from 'react';
import {InfoCard} from '@/components/ui/InfoCard';

export function DisclaimerCard(): ReactElement {
  return (
    <InfoCard
      icon="leaf"
      title="It organizes. It never interprets."
      message="Hitherto helps you keep and steward what you receive. It is not a source of spiritual discernment. Weigh everything with Scripture, prayer and people you trust."
    />
  );
}
