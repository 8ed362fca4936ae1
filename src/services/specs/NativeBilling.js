/**
 * Codegen reads the Flow types of this file to generate the native interfaces.
 *
 * @flow
 */
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type Product = {id: string, displayPrice: string};

export type Purchase = {productId: string, receipt: string, transactionId: string};

export type PurchaseResult = {status: string, purchase?: Purchase};

export interface Spec extends TurboModule {
  listProducts(productIds: Array<string>): Promise<Array<Product>>;
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  listUnfinishedPurchases(): Promise<Array<Purchase>>;
  finishPurchase(transactionId: string): Promise<void>;
  observePurchases(): void;
  +onPurchase: CodegenTypes.EventEmitter<Purchase>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeBilling'): Spec);
