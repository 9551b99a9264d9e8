const still = () => {};

export const haptics = { select: still, land: still, reveal: still };
