export const scenes = [
  { name: 'storage-unreadable', controls: { storageFault: 'read' } },
];
