import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { QueryScreen } from '@/components/QueryScreen';
import { LATER_SCREENS } from './chunk';

/** Once the code is here, a screen is drawn in its first render, as on a phone. */
export function laterScreen(name: keyof typeof import('./all')): ComponentType {
  return function LaterScreen(props): ReactNode {
    return (
      <QueryScreen query={useQuery(LATER_SCREENS)}>
        {screens => {
          // The phone's twin has checked the props.
          const Screen = screens[name] as ComponentType;
          return <Screen {...props} />;
        }}
      </QueryScreen>
    );
  };
}
