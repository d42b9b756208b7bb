import type { ReactNode } from 'react';

import { useCanOpen } from '@/hooks/useCanOpen';
import { CrashGuard } from '@/screens/CrashGuard';
import { LockedScreen } from '@/screens/LockedScreen';
import type { StackRoutes } from '@/types/routes';

import { useFocusReturn } from './useFocusReturn';

/** Routes that are Pro whatever their parameters. A topic and a quiz apply the gate themselves. */
const PRO_TITLES: Partial<Record<keyof StackRoutes, string>> = {
  Example: 'Solved example',
  Graph: 'Graphing calculator',
  Systems: 'Systems solver',
  Matrix: '3×3 matrix solver',
  Glossary: 'Glossary',
};

/** Wraps every stack screen, so a link passes the same gate as a tap. */
export function ScreenShell({ name, children }: { name: keyof StackRoutes; children: ReactNode }) {
  useFocusReturn();
  const canOpen = useCanOpen();
  const proTitle = PRO_TITLES[name];
  return (
    <CrashGuard>
      {proTitle && !canOpen('pro') ? <LockedScreen title={proTitle} /> : children}
    </CrashGuard>
  );
}
