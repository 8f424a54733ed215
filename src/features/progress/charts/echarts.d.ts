// Each of these registers itself when imported. The typed barrels would double the download.
declare module 'echarts/lib/chart/*';
declare module 'echarts/lib/component/*';
