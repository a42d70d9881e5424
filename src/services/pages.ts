export interface PageRequest {
  companyId: string;
  search: string;
  offset: number;
  limit: number;
}

export const pageArgs = ({ companyId, search, offset, limit }: PageRequest) => ({
  p_company: companyId,
  p_search: search,
  p_offset: offset,
  p_limit: limit,
});
