export { area, curveMonotoneX, line } from 'd3-shape';
