/** Meters. The handle lies along local x, centered on the origin; the heads are hexagonal prisms. */
export const DUMBBELL = {
  handleRadius: 0.0125,
  /** Center to corner. A flat side, not a corner, faces local +y and -y. */
  headRadius: 0.056,
  headLength: 0.068,
  /** Origin to the center of each head. */
  headOffset: 0.102,
} as const;

/**
 * Meters, before `SupportObject.scale`. The origin is on the floor below the middle of the seat's
 * front edge; the chair faces +z, so the seat spans z in -seatDepth..0 with the backrest behind it.
 * A wall is the plane z = 0, facing +z.
 */
export const CHAIR = {
  /** Top surface of the seat. */
  seatHeight: 0.45,
  seatThickness: 0.035,
  seatWidth: 0.5,
  seatDepth: 0.42,
  backrestHeight: 0.9,
  backrestThickness: 0.035,
} as const;
