/** Location has more states, and belongs to `LocationService`. */
export type PermissionName = 'microphone' | 'notifications';

/** `undetermined` while the system will still prompt; `denied` once only Settings can allow it. */
export type PermissionAccess = 'undetermined' | 'granted' | 'denied';

export type PermissionService = {
  getAccess: (name: PermissionName) => Promise<PermissionAccess>;
  requestAccess: (name: PermissionName) => Promise<PermissionAccess>;
};
