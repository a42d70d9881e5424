import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chip,
  FormScreen,
  Inline,
  Loaded,
  Notice,
  Screen,
  Text,
  toast,
  useForm,
} from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useCatalogue } from '@/hooks/catalogue';
import { useActiveShift } from '@/hooks/clock';
import { useGoBack } from '@/hooks/navigation';
import { useSaveMovement } from '@/hooks/stock';
import { useT } from '@/locales';
import { type Catalogue, findById } from '@domain/catalogue';
import { meetsAny } from '@domain/permissions';
import { MOVEMENT_NEEDS, MOVEMENT_TYPES, movementForm, type MovementType } from '@domain/stock';
import { MovementFields } from './MovementFields';

interface Start {
  productId?: string;
  projectId?: string;
  taskId?: string;
}

interface Props extends Start {
  title: string;
  types: MovementType[];
}

const sole = <T,>(list: T[]) => (list.length === 1 ? list[0] : undefined);

/** The likely answers: the project being worked on, and the warehouse that it last drew from. */
function startingValues({ products, projects, warehouses }: Catalogue, start: Start) {
  const project = projects.find(({ id }) => id === start.projectId);
  const warehouse =
    warehouses.find(({ id }) => id === project?.lastWarehouseId) ?? sole(warehouses);
  return {
    product: findById(products, start.productId) ?? null,
    projectId: project?.id ?? '',
    warehouseId: warehouse?.id ?? '',
    toWarehouseId: '',
    qty: '',
    note: '',
  };
}

function MovementForm({ title, types, catalogue, ...start }: Props & { catalogue: Catalogue }) {
  const t = useT();
  const goBack = useGoBack();
  const save = useSaveMovement(start.taskId);
  const [firstType = 'usage'] = types;
  const likelyProject = useActiveShift()?.project ?? sole(catalogue.projects);
  // A delivery must not start out in the shed that a project last drew from.
  const projectId = firstType === 'usage' ? (start.projectId ?? likelyProject?.id) : undefined;

  const defaults = startingValues(catalogue, { ...start, projectId });

  const form = useForm(movementForm, { ...defaults, type: firstType }, async (movement) => {
    toast(t(`stock.move.${await save(movement)}`));
    goBack();
  });
  const type = useWatch({ control: form.control, name: 'type' });

  // The form opens on the cached catalogue, and the refreshed one may bring defaults that it lacked.
  const { getValues, resetField } = form.fields;
  useEffect(() => {
    if (!getValues('projectId')) resetField('projectId', { defaultValue: defaults.projectId });
    if (!getValues('warehouseId'))
      resetField('warehouseId', { defaultValue: defaults.warehouseId });
  }, [defaults.projectId, defaults.warehouseId, getValues, resetField]);

  return (
    <FormScreen title={title} form={form}>
      {types.length > 1 && (
        <Inline gap={1} style={{ flexWrap: 'wrap', rowGap: 0 }}>
          {types.map((each) => (
            <Chip
              key={each}
              label={t(`stock.types.${each}`)}
              chosen={each === type}
              onPress={() => form.fields.setValue('type', each)}
            />
          ))}
        </Inline>
      )}
      <Text kind="hint">{t(`stock.typeHelp.${type}`)}</Text>
      {!catalogue.complete && <Notice tone="warning" text={t('stock.incomplete')} />}
      <MovementFields form={form} />
    </FormScreen>
  );
}

function WithCatalogue(props: Props) {
  const query = useCatalogue({ staleTime: 0 });
  const { data, isFetching, isFetchedAfterMount } = query;
  // A product or project made a moment ago may still be on its way to this phone.
  const values = data && startingValues(data, props);
  const lacksStart =
    !data?.warehouses.length ||
    (props.productId && !values?.product) ||
    (props.projectId && !values?.projectId);
  const isAwaited = lacksStart && isFetching && !isFetchedAfterMount;

  if (data && !isAwaited) return <MovementForm {...props} catalogue={data} />;
  return (
    <Screen title={props.title} width="form">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}

export function RecordUsageScreen(start: Start) {
  const t = useT();
  return <WithCatalogue {...start} title={t('stock.usage.record')} types={['usage']} />;
}

export function MoveStockScreen({ productId }: Pick<Start, 'productId'>) {
  const t = useT();
  const member = useMember();
  const types = MOVEMENT_TYPES.filter((type) => meetsAny(member, MOVEMENT_NEEDS[type]));
  return <WithCatalogue productId={productId} title={t('stock.move.title')} types={types} />;
}
