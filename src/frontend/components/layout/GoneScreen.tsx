import type { ComponentProps, ReactNode } from 'react';
import { BlankSlate } from '../common';
import { Body } from './Body';
import { Screen } from './Screen';

/** Stands in for the screen of a deleted record: a notification that has rung can outlive it. */
export function GoneScreen({
  heading,
  ...slate
}: ComponentProps<typeof BlankSlate> & { heading: string }): ReactNode {
  return (
    <Screen title={heading}>
      <Body>
        <BlankSlate {...slate} />
      </Body>
    </Screen>
  );
}
