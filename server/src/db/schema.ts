export * from './tables/enums.js';
export * from './tables/games.js';
export * from './tables/groups.js';
export * from './tables/messages.js';
export * from './tables/sessions.js';
export * from './tables/users.js';
