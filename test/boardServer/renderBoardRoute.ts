import { fireEvent, screen } from '@testing-library/react-native';

import { SESSION_ID, type SnapshotOptions } from '@test/buildBoard';
import { renderRoute } from '@test/renderRoute';
import type { ApiStubs } from '@test/stubApi';

import { startBoardServer } from './boardServer';

/** Renders the app at `/session/session-1<subpath>`, connected to a new board server. */
export async function renderBoardRoute(subpath: string, board?: SnapshotOptions, api?: ApiStubs) {
  const server = await startBoardServer(board);
  const app = await renderRoute(`/session/${SESSION_ID}${subpath}`, { apiUrl: server.url, api });
  await server.advanceTime();

  /** Presses the first control of that name, and delivers its request and the answer. */
  async function pressControl(name: string | RegExp, role = 'button') {
    const [control] = screen.getAllByRole(role, { name });
    if (control) fireEvent.press(control);
    await server.advanceTime(1);
  }

  return { server, pressControl, ...app };
}
