export const scenes = [{ name: 'today' }];
