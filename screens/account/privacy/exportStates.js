export const EXPORT_BADGES = {
  pending: { tone: 'warning', label: 'Pending' },
  ready: { tone: 'good', label: 'Ready' },
};

/** 'none', 'pending', 'ready' or 'removed'. A copy whose time is up counts as removed at once. */
export function exportStateOf(request, now) {
  if (!request) return 'none';
  if (request.status === 'pending') return 'pending';
  return request.status === 'ready' && now < request.expiresAt ? 'ready' : 'removed';
}
