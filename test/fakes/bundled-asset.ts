// Metro turns an imported asset into its number in the asset registry.
export default 1;
