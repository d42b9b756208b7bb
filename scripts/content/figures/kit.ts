/** What a topic's `figures.ts` imports as `@figures`. See docs/figures.md. */
export type { GraphPen } from './drawing/GraphPen';
export type { ShapePen } from './drawing/ShapePen';
export {
  along,
  circlesMeet,
  direction,
  distance,
  foot,
  linesMeet,
  midpoint,
  minus,
  plus,
  polar,
  pt,
  reflected,
  regularPolygon,
  steps,
  times,
  turned,
  type Point,
} from './geometry/points';
export { figure } from './layout/output';
export { deg, tex, words } from './layout/text';
export { barChart, boxPlot, dotPlot, histogram, numberLine, pieChart } from './panels/charts';
export { network } from './panels/network';
export { graph, shape } from './panels/plane';
export { degreeTicks, piTicks } from './panels/ticks';
export { tree, type TreeNode } from './panels/tree';
export { venn } from './panels/venn';
