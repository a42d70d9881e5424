export const projects = {
  refusals: {
    not_on_project: 'Anda tidak terdaftar di proyek ini. Minta manajer menambahkan Anda.',
  },
};
