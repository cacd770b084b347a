import mapValues from 'lodash/mapValues';

const MIN_DRAWN_VISIBILITY = 0.5;

/** Returns `pose` in the points of a view that the frame covers, cropped equally at both ends. */
export function projectPoseToView(pose, aspectRatio, { width, height }) {
  const scale = Math.max(width / aspectRatio, height);
  return mapValues(pose, (side) =>
    mapValues(side, ({ x, y, visibility }) => ({
      x: width / 2 + (x - aspectRatio / 2) * scale,
      y: height / 2 + (y - 0.5) * scale,
      visibility,
    })),
  );
}

/** Returns the SVG path that draws each list of points in `polylines`. */
export function formatPath(polylines) {
  return polylines
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
}

function listBonesByPart({ left, right }) {
  const joinOnBothSides = (from, to) => [left, right].map((side) => [side[from], side[to]]);
  return {
    torso: [
      ...joinOnBothSides('shoulder', 'hip'),
      [left.shoulder, right.shoulder],
      [left.hip, right.hip],
    ],
    arm: [...joinOnBothSides('shoulder', 'elbow'), ...joinOnBothSides('elbow', 'wrist')],
    leg: [...joinOnBothSides('hip', 'knee'), ...joinOnBothSides('knee', 'ankle')],
  };
}

/** Returns the paths of each body part. A joint is an empty line, which a round cap draws as a dot. */
export function buildSkeletonPaths(pose) {
  return Object.entries(listBonesByPart(pose)).map(([part, bones]) => {
    const visibleBones = bones.filter((joints) =>
      joints.every(({ visibility }) => visibility >= MIN_DRAWN_VISIBILITY),
    );
    return {
      part,
      bonePath: formatPath(visibleBones),
      jointPath: formatPath(visibleBones.flat().map((joint) => [joint, joint])),
    };
  });
}
