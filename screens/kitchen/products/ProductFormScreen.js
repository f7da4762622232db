import RecordLoader from '../../../components/RecordLoader';
import { useAllProducts } from '../../../hooks/useProducts';
import ProductForm from './ProductForm';

export default function ProductFormScreen({ route }) {
  return (
    <RecordLoader query={useAllProducts()} id={route.params?.productId} thing="pass">
      {(product, title) => <ProductForm title={title} product={product} />}
    </RecordLoader>
  );
}
