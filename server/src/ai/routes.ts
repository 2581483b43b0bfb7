import type { Context } from '../context';
import type { Api } from '../http/Api';

export function aiRoutes(_api: Api, _context: Context): void {}
