export interface ObjectFormProps<Config> {
  title: string;
  config: Config;
  /** The edited object's key in its section; undefined for a new object. */
  objectKey?: string;
}
