import { MoveStockScreen, RecordUsageScreen } from '@/screens/stock/MovementScreen';
import { EditProductScreen, NewProductScreen } from '@/screens/stock/ProductFormScreen';
import { ProductScreen } from '@/screens/stock/ProductScreen';
import { StockScreen } from '@/screens/stock/StockScreen';
import { WarehousesScreen } from '@/screens/stock/WarehousesScreen';
import { MOVEMENT_NEEDS, STOCK_PERMISSIONS } from '@domain/stock';
import type { RouteTable } from './route';

export const stockRoutes = {
  stock: {
    path: 'stock',
    title: 'stock.title',
    screen: StockScreen,
    needs: STOCK_PERMISSIONS,
    module: { icon: 'cube', group: 'materials' },
  },
  newProduct: {
    path: 'stock/new',
    title: 'stock.addProduct',
    screen: NewProductScreen,
    needs: ['stockManage'],
  },
  product: {
    path: 'stock/products/:productId',
    title: 'stock.product',
    screen: ProductScreen,
    needs: STOCK_PERMISSIONS,
  },
  editProduct: {
    path: 'stock/products/:productId/edit',
    title: 'stock.form.edit',
    screen: EditProductScreen,
    needs: ['stockManage'],
  },
  moveStock: {
    path: 'stock/move',
    title: 'stock.move.title',
    screen: MoveStockScreen,
    needs: ['stockManage', 'stockAdjust'],
  },
  recordUsage: {
    path: 'stock/usage',
    title: 'stock.usage.record',
    screen: RecordUsageScreen,
    needs: MOVEMENT_NEEDS.usage,
  },
  warehouses: {
    path: 'stock/warehouses',
    title: 'stock.warehouses.title',
    screen: WarehousesScreen,
    needs: ['stockManage'],
  },
} satisfies RouteTable;
