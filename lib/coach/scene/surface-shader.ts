/** The outputs that a vertex shader must write for `SURFACE_FRAGMENT_SHADER`. */
export const SURFACE_VERTEX_OUTPUTS = /* glsl */ `
  out vec3 vViewPosition;
  out vec3 vViewNormal;
  out vec4 vColorAndGloss;
  out float vTint;
  out float vHeight;
`;

/** Lights the body and the props. Lights are in view space, so every camera angle is lit alike. */
export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
  precision highp float;

  in vec3 vViewPosition;
  in vec3 vViewNormal;
  in vec4 vColorAndGloss;
  in float vTint;
  in float vHeight;
  out vec4 fragmentColor;

  const vec3 KEY_DIRECTION = vec3(-0.495, 0.614, 0.614);
  const vec3 KEY_COLOR = vec3(1.05, 1.0, 0.92);
  const vec3 FILL_DIRECTION = vec3(0.823, 0.051, 0.566);
  const vec3 FILL_COLOR = vec3(0.121, 0.145, 0.198);
  const vec3 GROUND_COLOR = vec3(0.1, 0.1, 0.14);
  const vec3 SKY_COLOR = vec3(0.22, 0.23, 0.28);
  const vec3 RIGHT_RIM_COLOR = vec3(0.19, 0.6, 0.64);
  const vec3 LEFT_RIM_COLOR = vec3(0.21, 0.25, 0.3);
  const vec3 SCATTER_COLOR = vec3(0.16, 0.035, 0.015);
  const vec3 SKIN_TINT = vec3(1.0, 0.33, 0.22);
  // Darker than the skin tint, or tinted cloth reads as bare skin.
  const vec3 CLOTH_TINT = vec3(0.84, 0.16, 0.24);

  void main() {
    vec3 normal = normalize(vViewNormal);
    vec3 toCamera = normalize(-vViewPosition);
    float gloss = vColorAndGloss.a;
    float isCloth = step(gloss, 0.2);
    float isSkin = step(abs(gloss - 0.3), 0.02);

    float tint = smoothstep(0.05, 0.75, vTint);
    vec3 tintColor = mix(SKIN_TINT, CLOTH_TINT, isCloth);
    vec3 srgb = mix(vColorAndGloss.rgb, tintColor, tint * mix(0.7, 0.95, isCloth));
    vec3 albedo = pow(srgb, vec3(2.2));

    float key = max((dot(normal, KEY_DIRECTION) + 0.25) / 1.25, 0.0);
    vec3 light = KEY_COLOR * key * sqrt(key)
      + FILL_COLOR * max(dot(normal, FILL_DIRECTION), 0.0)
      + mix(GROUND_COLOR, SKY_COLOR, normal.y * 0.5 + 0.5)
      // A warm terminator imitates subsurface scattering.
      + SCATTER_COLOR * isSkin * (1.0 - smoothstep(0.0, 0.45, abs(key - 0.2)));

    float highlight = max(dot(normal, normalize(KEY_DIRECTION + toCamera)), 0.0);
    float specular = pow(highlight, 10.0 + 160.0 * gloss * gloss) * gloss * gloss * 0.9;

    float grazing = 1.0 - clamp(dot(normal, toCamera), 0.0, 1.0);
    float rimStrength = mix(0.3, 1.0, min(dot(albedo, vec3(1.2)), 1.0)) * (1.0 - 0.7 * tint);
    vec3 rim = grazing * grazing * grazing * rimStrength
      * (RIGHT_RIM_COLOR * max(normal.x, 0.0) + LEFT_RIM_COLOR * max(-normal.x, 0.0));

    vec3 color = (albedo * light + specular + rim) * mix(0.55, 1.0, smoothstep(0.0, 0.16, vHeight));
    color = 1.04 * color / (1.0 + 0.22 * color * color);
    fragmentColor = vec4(pow(color, vec3(1.0 / 2.2)), 1.0);
  }
`;
