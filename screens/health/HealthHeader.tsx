import type { ComponentProps } from 'react';

import { TopBar } from '../../components/TopBar';
import { Disclaimer } from './Disclaimer';

/** The top bar with the disclaimer, which never scrolls away. */
export function HealthHeader(props: ComponentProps<typeof TopBar>) {
  return (
    <>
      <TopBar {...props} />
      <Disclaimer />
    </>
  );
}
