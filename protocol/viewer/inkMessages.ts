export const inkCommandSchemas = {};

export const inkEventSchemas = [] as const;
