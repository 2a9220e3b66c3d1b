const PICTURE_JSON = `json_build_object('id', pic.id, 'width', pic.width, 'height', pic.height, 'placeholder', pic.placeholder)`;

/** A sub-select giving the `PictureDto` of an id expression, or null. */
export function pictureJson(idExpression: string): string {
  return `(select ${PICTURE_JSON} from picture pic where pic.id = ${idExpression})`;
}

/** A sub-select giving the `PictureDto[]` of an id array expression, in its order. */
export function picturesJson(idsExpression: string): string {
  return `(select coalesce(json_agg(${PICTURE_JSON} order by wanted.position), '[]')
    from unnest(${idsExpression}::uuid[]) with ordinality wanted(id, position)
    join picture pic on pic.id = wanted.id)`;
}
